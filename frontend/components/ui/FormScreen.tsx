import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { ConfirmDialog } from './Confirm';
import { ErrorText } from './Field';
import { ModalHeader } from './Headers';
import { Screen } from './Screen';

/** What useSchemaForm returns fits this. */
export interface FormStatus {
  submit(): void;
  busy: boolean;
  failure?: string;
  isDirty: boolean;
  isSubmitted(): boolean;
}

export function SubmitButton({ form, label }: { form: FormStatus; label?: string }) {
  const { t } = useTranslation();
  return (
    <>
      {!!form.failure && <ErrorText>{form.failure}</ErrorText>}
      <Button label={label ?? t('common.save')} onPress={form.submit} busy={form.busy} />
    </>
  );
}

interface Props {
  title: string;
  form: FormStatus;
  submitLabel?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A modal form. Leaving it with changes asks first, unless they have been submitted. */
export function FormScreen({ title, form, submitLabel, action, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty, ({ data }) =>
    form.isSubmitted() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  return (
    <Screen
      header={<ModalHeader title={title} action={action} />}
      dock={<SubmitButton form={form} label={submitLabel} />}
    >
      <View className="gap-4">{children}</View>
      {leaving && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
