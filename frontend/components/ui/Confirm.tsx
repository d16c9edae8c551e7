import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
}

/** Open while it is rendered. Drawn by the app, because Alert does nothing on the web. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Question & { onConfirm(): void; onCancel(): void }) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onCancel}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View className="flex-1 items-center justify-center bg-page/90 p-6">
        <View className="w-full max-w-[380px] gap-3 rounded-md bg-raised p-5">
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {!!message && <Text tone="muted">{message}</Text>}
          <View className="mt-1 flex-row flex-wrap justify-end gap-2">
            <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** A button that asks before it acts. */
export function ConfirmButton({ question, onPress, ...button }: ButtonProps & { question: Question }) {
  const [isAsking, setAsking] = useState(false);
  const confirm = () => {
    setAsking(false);
    onPress();
  };
  return (
    <>
      <Button variant="danger" {...button} onPress={() => setAsking(true)} />
      {isAsking && <ConfirmDialog {...question} onConfirm={confirm} onCancel={() => setAsking(false)} />}
    </>
  );
}
