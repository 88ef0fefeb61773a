import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Emblem } from '../config/icons';
import { SPACE } from '../config/layout';
import type { Palette } from '../config/palette';
import IconCircle from './IconCircle';
import Row, { layout } from './Row';
import Surface from './Surface';
import Tap from './Tap';
import Text from './Text';

interface Props {
  emblem: Emblem;
  /** Draws something around the emblem. */
  around?(icon: ReactElement): ReactNode;
  title: string;
  line: string;
  amount?: string | null;
  amountColour?: keyof Palette;
  /** At the right of the text. */
  end?: ReactNode;
  /** Under the text, and part of what is tapped. */
  details?: ReactNode;
  /** Controls of their own, at the foot. */
  children?: ReactNode;
  onPress?(): unknown;
}

/** The card that every list is made of. */
const ItemRow = ({
  emblem,
  around = icon => icon,
  title,
  line,
  amount,
  amountColour,
  end,
  details,
  children,
  onPress,
}: Props) => {
  const content = (
    <>
      <Row>
        {around(<IconCircle {...emblem} />)}
        <Row wrap spread style={layout.fill}>
          <View style={styles.names}>
            <Text variant="title">{title}</Text>
            <Text variant="detail" colour="quiet">
              {line}
            </Text>
          </View>
          {amount ? (
            <Text variant="title" colour={amountColour}>
              {amount}
            </Text>
          ) : null}
        </Row>
        {end}
      </Row>
      {details}
    </>
  );
  return (
    <Surface>
      {onPress ? (
        <Tap
          onPress={() => onPress()}
          style={[styles.target, !children && styles.toFoot]}
        >
          {content}
        </Tap>
      ) : (
        content
      )}
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  // Reaches over the card's padding, so that a tap near its edge counts.
  target: {
    gap: SPACE.tight,
    margin: -SPACE.card,
    padding: SPACE.card,
    marginBottom: 0,
    paddingBottom: 0,
  },
  toFoot: { marginBottom: -SPACE.card, paddingBottom: SPACE.card },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

export default ItemRow;
