import { mdiTicketConfirmation } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Avatar } from '@/components/primitives/avatar';
import { Text } from '@/components/primitives/text';
import { EXPIRY_WARNING_DAYS, FEW_SESSIONS } from '@/domain/booking/sessions';
import { useFormat } from '@/localization/use-format';

import { useRenewals } from './use-renewals';

export function RenewalsScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const format = useFormat();
  const about = t('renewals.about', { sessions: FEW_SESSIONS, days: EXPIRY_WARNING_DAYS });

  return (
    <Screen title={t('renewals.title')}>
      <Loaded live={useRenewals()}>
        {({ renewals, complete }) =>
          renewals.length === 0 && complete ? (
            <EmptyState
              icon={mdiTicketConfirmation}
              title={t('renewals.none')}
              hint={about}
              action={{
                label: t('people.see'),
                onPress: () => navigate('Tabs', { screen: 'Members' }, { pop: true }),
              }}
            />
          ) : (
            <>
              <Text color="muted">{about}</Text>
              <RowGroup>
                {renewals.map(({ memberId, memberName, packageName, sessionsLeft, endDate }) => (
                  <Row
                    key={memberId}
                    leading={<Avatar name={memberName} />}
                    title={memberName}
                    subtitle={t('renewals.ends', {
                      packageName,
                      date: format.date(endDate, 'dayMonthShort'),
                    })}
                    badge={{
                      label: t('renewals.left', { left: sessionsLeft }),
                      tone: sessionsLeft === 0 ? 'danger' : 'amber',
                    }}
                    onPress={() => navigate('Member', { memberId })}
                  />
                ))}
              </RowGroup>
              {!complete && <Notice message={t('renewals.incomplete')} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
