import type { Account } from '@vieiro/common/accounts/authClient';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { AdoptionStep } from './AdoptionStep';

/** Offers the adoption question again after it was declined at sign-in. */
export function AdoptionNotice({ account, text }: { account: Account; text: string }): ReactNode {
  const { t } = useTranslation('account');
  const [isAdopting, setIsAdopting] = useState(false);
  return (
    <>
      <Notice
        Icon={CloudUpload}
        text={text}
        action={{ label: t('adoption.confirm'), onPress: () => setIsAdopting(true) }}
      />
      <Sheet title={t('details.title')} isVisible={isAdopting} onClose={() => setIsAdopting(false)}>
        <AdoptionStep account={account} onDone={() => setIsAdopting(false)} />
      </Sheet>
    </>
  );
}
