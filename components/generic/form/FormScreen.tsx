import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {type FieldValues, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {changedFields} from '../../../models/sync/edits';
import {PageTitle} from '../PageTitle';
import {Screen} from '../Screen';
import {ErrorScroller} from './ErrorScroller';
import {LeaveGuard} from './LeaveGuard';
import {SaveBar} from './SaveBar';
import {useSaving} from './use-saving';
import type {Form} from './use-schema-form';

interface Props<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: Form<Values>;
  saveLabel?: string;
  /** Gets valid values, and those among them that the diver changed. If it throws, the form stays. */
  onSave: (values: Values, changes: Partial<Values>) => Promise<void>;
  /** Goes back, unless told otherwise. */
  onSaved?: () => void;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  title,
  subtitle,
  form,
  saveLabel,
  onSave,
  onSaved,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [phase, runSave] = useSaving(onSaved ?? navigation.goBack);
  const scrollRef = useRef<ScrollView>(null);
  const {defaultValues, errors, submitCount} = useFormState({
    control: form.control,
  });
  const changesIn = (values: Values): Partial<Values> =>
    changedFields(defaultValues as Partial<Values>, values);
  const isChanged = useWatch({
    control: form.control,
    compute: (values: Values) => Object.keys(changesIn(values)).length > 0,
  });
  const submit = form.handleSubmit(values =>
    runSave(() => onSave(values, changesIn(values))),
  );

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <SaveBar
          label={saveLabel ?? t('actions.save')}
          phase={phase}
          hasErrors={Object.keys(errors).length > 0}
          onPress={submit}
        />
      }>
      <ErrorScroller scrollRef={scrollRef} submitCount={submitCount}>
        <PageTitle title={title} subtitle={subtitle} />
        {children}
      </ErrorScroller>
      <LeaveGuard hasUnsavedWork={isChanged && phase !== 'saved'} />
    </Screen>
  );
}
