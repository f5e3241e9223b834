import { isNearbyType, NOTIFICATION_RADIUS_METERS } from '@curbloop/domain/notifications/limits.js';
import { NOTIFICATION_TYPES } from '@curbloop/domain/notifications/schemas.js';
import { SwitchRow } from '../../components/controls/SwitchRow.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { useErrorToast } from '../../context/ToastContext.js';
import {
  useNotificationSettingsQuery,
  useSetTypeEnabled,
} from '../../hooks/notifications/useNotificationSettings.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatDistance } from '../../utils/format.js';
import { TYPE_LABELS } from '../../utils/notifications/typeLabels.js';
import { AlertAreaSection } from './AlertAreaSection.js';
import { PermissionPrompt } from './PermissionPrompt.js';

const SWITCH_OFFER_TYPES = ['offer', 'handoff'];

function TypeSwitch({ type, isEnabled }) {
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: pendingValue } = useSetTypeEnabled(type);
  const { icon, title, subtitle } = TYPE_LABELS[type];

  function saveValue(value) {
    mutate(value, { onError: showError });
  }

  return (
    <SwitchRow
      icon={icon}
      title={title}
      subtitle={
        isNearbyType(type) ? `Within ${formatDistance(NOTIFICATION_RADIUS_METERS[type])}` : subtitle
      }
      value={isPending ? pendingValue : isEnabled}
      disabled={!isOnline}
      onChange={saveValue}
    />
  );
}

function TypeSection({ title, types, enabledTypes }) {
  return (
    <Section title={title}>
      <Rows>
        {types.map((type) => (
          <TypeSwitch key={type} type={type} isEnabled={enabledTypes[type]} />
        ))}
      </Rows>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const query = useNotificationSettingsQuery();
  const isOnline = useIsOnline();
  const { switchOffersEnabled } = useConfig();
  const types = NOTIFICATION_TYPES.filter(
    (type) => switchOffersEnabled || !SWITCH_OFFER_TYPES.includes(type),
  );
  const nearbyTypes = types.filter(isNearbyType);
  const personalTypes = types.filter((type) => !isNearbyType(type));

  return (
    <QueryView query={query}>
      {({ enabledTypes, savedPosition }) => (
        <ScrollScreen footer={!isOnline && <OfflineNotice action="change your alerts" />}>
          <PermissionPrompt />
          <TypeSection title="Nearby" types={nearbyTypes} enabledTypes={enabledTypes} />
          <TypeSection title="Your activity" types={personalTypes} enabledTypes={enabledTypes} />
          <AlertAreaSection
            savedPosition={savedPosition}
            types={nearbyTypes.filter((type) => enabledTypes[type])}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
