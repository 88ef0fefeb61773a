import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/layout';
import { Reveal, useFormScroll } from '../../hooks/useFormScroll';
import { useSaveForm, type Saving } from '../../hooks/useSaveForm';
import Button from '../Button';
import Notice from '../Notice';
import Page, { PAGE_SCROLL } from '../Page';
import PageFoot from '../PageFoot';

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
      <PageFoot>
        {problem && <Notice tone="bad" message={problem} />}
        <Button label={t('common.save')} onPress={submit} />
      </PageFoot>
    </Page>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACE.card },
});

export default FormPage;
