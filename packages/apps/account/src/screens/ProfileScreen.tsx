import {
  selectEmployee,
  useAppSelector,
  useOfferedModules,
  useSessionState,
} from '@companion/core';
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

export function ProfileScreen({version}: {version: string}) {
  const employee = useAppSelector(selectEmployee);
  const modules = useOfferedModules();
  const state = useSessionState();
  if (state.phase !== 'signedIn') {
    return null;
  }
  const {name: companyName, helpContact} = state.company;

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
        <Panel>
          {!!helpContact?.trim() && (
            <DetailRow label={t('profile.help')} value={helpContact} />
          )}
          <DetailRow label={t('profile.version')} value={version} />
        </Panel>
        <SignOutButton />
      </Page>
    </Screen>
  );
}
