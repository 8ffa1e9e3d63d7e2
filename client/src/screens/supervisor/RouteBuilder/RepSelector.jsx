import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Card, Icon} from '../../../components';
import {formatRole} from '../../../utils';
import {MemberRow} from '../MemberRow';

export function RepSelector({users, selectedUser, onSelect}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const describeUser = user =>
    user.active ? formatRole(user) : t('team.deactivated');
  return (
    <>
      <Card
        aria-label={t('routeBuilder.selectedRep', {name: selectedUser.name})}
        onPress={() => setIsVisible(true)}>
        <MemberRow
          user={selectedUser}
          subtitle={describeUser(selectedUser)}
          right={<Icon name="chevron-down" />}
        />
      </Card>
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('routeBuilder.chooseRep')}
        actions={users.map(user => ({
          label: user.name,
          description: describeUser(user),
          isSelected: user.id === selectedUser.id,
          onPress: () => onSelect(user.id),
        }))}
      />
    </>
  );
}
