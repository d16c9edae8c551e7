import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { ModalHeader } from './Headers';
import { Screen, type ScreenProps } from './Screen';

interface Props extends ScreenProps {
  title: string;
  onClose(): void;
  action?: ReactNode;
}

/** A screen over the present one, for a picker or a part of a form. It is open while it is rendered. */
export function Sheet({ title, onClose, action, header, ...screen }: Props) {
  return (
    <Modal aria-label={title} onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <Screen
        inSheet
        header={
          <>
            <ModalHeader title={title} onClose={onClose} action={action} />
            {header}
          </>
        }
        {...screen}
      />
    </Modal>
  );
}
