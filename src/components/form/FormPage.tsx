import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PAGE_WIDTH, SPACE } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import { Reveal, useFormScroll } from '../../hooks/useFormScroll';
import { useSaveForm, type Saving } from '../../hooks/useSaveForm';
import Button from '../Button';
import Notice from '../Notice';
import Page, { PAGE_SCROLL } from '../Page';

interface Props<Values extends FieldValues, Saved> extends Saving<
  Values,
  Saved
> {
  title: string;
  /** Resolves to whether the record was deleted. */
  onDelete?: () => Promise<boolean>;
  children: ReactNode;
}

/** A form's fields, with Save always in view below them. */
const FormPage = <Values extends FieldValues, Saved>({
  title,
  onDelete,
  children,
  ...saving
}: Props<Values, Saved>) => {
  const { t } = useTranslation();
  const { border } = usePalette();
  const { submit, leaveAfter, problem } = useSaveForm(saving);
  const { scrollView, content, reveal } = useFormScroll();

  return (
    <Page
      title={title}
      action={
        onDelete && {
          icon: 'trash-2',
          tone: 'bad',
          label: t('common.delete'),
          onPress: () => leaveAfter(onDelete),
        }
      }
    >
      <ScrollView {...PAGE_SCROLL} {...scrollView}>
        <View ref={content} collapsable={false} style={styles.fields}>
          <FormProvider {...saving.form}>
            <Reveal value={reveal}>{children}</Reveal>
          </FormProvider>
        </View>
      </ScrollView>
      <View style={[styles.foot, { borderColor: border }]}>
        {problem && <Notice tone="bad" message={problem} />}
        <Button label={t('common.save')} onPress={submit} />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACE.card },
  foot: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
  },
});

export default FormPage;
