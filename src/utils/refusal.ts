import { t } from '../i18n';

/** What the screen can offer so that the action goes through after all. */
export type Remedy = 'confirm' | 'book' | 'moveOpening';

/** The app declines an action. The message is for the user, in their language. */
export class Refusal extends Error {
  /** Messages by the name of the form field that they belong to. */
  fields: Record<string, string>;
  remedy: Remedy | undefined;

  constructor(
    message: string,
    details: { fields?: Record<string, string>; remedy?: Remedy } = {},
  ) {
    super(message);
    this.fields = details.fields ?? {};
    this.remedy = details.remedy;
  }
}

export const refusalAt = (field: string, message: string, remedy?: Remedy) =>
  new Refusal(message, { fields: { [field]: message }, remedy });

/** What to tell the user about any failure. */
export const messageOf = (error: unknown) =>
  error instanceof Refusal ? error.message : t('common.failed');
