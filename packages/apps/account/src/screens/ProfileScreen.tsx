import {useServices, useSession} from '@companion/core';
import {
  IconCircle,
  DetailRow,
  HeaderPanel,
  Page,
  Panel,
  Row,
  Screen,
  Text,
} from '@companion/ui';
import {SignOutButton} from '../components/SignOutButton';
import {t} from '../i18n';

export function ProfileScreen() {
  const {employee, companyName} = useServices();
  const {modules} = useSession();
  return (
    <Screen>
      <HeaderPanel title={t('profile.title')} />
      <Page>
        <Panel>
          <Row gap="m">
            <IconCircle icon="person" size={52} />
            <Text variant="title">{employee.displayName}</Text>
          </Row>
          <DetailRow label={t('profile.number')} value={employee.number} />
          <DetailRow label={t('profile.company')} value={companyName} />
        </Panel>
        {modules.map(
          ({name, ProfileSection}) =>
            ProfileSection && <ProfileSection key={name} />,
        )}
        <SignOutButton />
      </Page>
    </Screen>
  );
}
