import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingDeletion } from '../../hooks/account/useDataDeletion';
import { useAppSelector } from '../../hooks/useAppStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function AccountRow(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { current: account, isSessionExpired } = useAppSelector((state) => state.account);
  return (
    <ListGroup>
      {account ? (
        <ListRow
          Icon={UserRound}
          title={t('details.title')}
          detail={isSessionExpired ? t('expired.title') : account.email}
          onPress={() => navigation.navigate('AccountDetails')}
        />
      ) : (
        <ListRow
          Icon={LogIn}
          title={t('signIn.action')}
          detail={t('signIn.benefit')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ListGroup>
  );
}

export function DataDeletionRow(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const pendingDeletion = usePendingDeletion();
  return (
    <ListGroup>
      <ListRow
        isDanger
        Icon={Trash}
        title={t('deletion.title')}
        detail={pendingDeletion ? t('deletion.pending') : undefined}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </ListGroup>
  );
}
