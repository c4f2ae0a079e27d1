import { useEffect, useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { EraseDialog } from './EraseDialog';

export function EraseRow(): ReactElement {
  const [step, setStep] = useState<'idle' | 'confirming' | 'erased'>('idle');

  // An effect runs after the dialog and its toast host have unmounted.
  useEffect(() => {
    if (step === 'erased') {
      showToast('success', 'All records erased');
    }
  }, [step]);

  return (
    <>
      <Touchable aria-label="Erase all records" onPress={() => setStep('confirming')}>
        <ListRow leading={<Icon name="trash-can-outline" color="danger" />}>
          <Text variant="label" color="danger">
            Erase all records
          </Text>
        </ListRow>
      </Touchable>
      {step === 'confirming' && (
        <EraseDialog onErased={() => setStep('erased')} onCancel={() => setStep('idle')} />
      )}
    </>
  );
}
