import type { Draft } from './draft';

const usedUp = ({ openCard }: Draft) => {
  const card = openCard(
    -170,
    {
      storeName: 'Ironbark Fitness',
      serviceName: 'Personal training',
      category: 'gym',
      kind: 'count',
    },
    { paidAmount: 275_00, addedUnits: 5 },
  );
  for (const on of [-170, -163, -156, -142, -128]) {
    card.visit(on, '12:30', { specialist: 'Theo', rating: 5 });
  }
};

const owing = ({ openCard }: Draft) => {
  const card = openCard(
    -110,
    {
      storeName: 'Copper Comb',
      serviceName: 'Blow-dry',
      category: 'beauty',
      kind: 'count',
    },
    { paidAmount: 105_00, addedUnits: 3 },
  );
  for (const on of [-110, -75, -41, -1])
    card.visit(on, '13:00', { specialist: 'Jules' });
};

const expired = ({ openCard, day }: Draft) => {
  const card = openCard(
    -200,
    {
      storeName: 'Cedar Steam House',
      serviceName: 'Sauna',
      category: 'other',
      customCategory: 'Spa',
      kind: 'count',
      expiresAt: day(-4),
    },
    { paidAmount: 180_00, addedUnits: 10 },
  );
  for (const on of [-200, -186, -165, -130, -118, -88, -45])
    card.visit(on, '19:30');
};

const closedWithRefund = ({ openCard, at }: Draft) => {
  const card = openCard(
    -320,
    {
      storeName: 'Marlowe Day Spa',
      serviceName: 'Massage',
      category: 'other',
      customCategory: 'Spa',
      kind: 'value',
      archivedAt: at(-95, '20:00'),
    },
    { paidAmount: 600_00, addedUnits: 600_00 },
  );
  for (const on of [-320, -262, -190])
    card.visit(on, '15:00', { usedUnits: 110_00, rating: 3 });
  card.adjust(-95, {
    reason: 'closed',
    units: -270_00,
    refundAmount: 220_00,
    note: 'The branch closed',
  });
};

export const ENDED_CARDS = [usedUp, owing, expired, closedWithRefund];
