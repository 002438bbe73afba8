import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {QueryContent} from '@/components/ui/QueryContent';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {navigateBack} from '@/lib/navigation';
import {spacing} from '@/styles/tokens';
import {CardList} from '../components/CardList';
import {useOwnShares} from '../hooks/localQueries';
import {OwnShareRow} from './OwnShareRow';

export function OwnSharesScreen(): ReactElement {
  const query = useOwnShares();
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="paper-plane"
        overline="Across your teams"
        title="Shared by you"
      />
      <CardList
        items={query.data ?? []}
        renderCard={(share) => (
          <Card style={{paddingVertical: spacing.xs, gap: 0}}>
            <OwnShareRow share={share} title={share.snapshot.title} />
          </Card>
        )}
        header={
          Boolean(query.data?.length) && (
            <AppText variant="detail" color="textSecondary">
              Everything you’ve shared, from this phone or any other.
            </AppText>
          )
        }
        footer={
          <QueryContent query={query}>
            {(ownShares) =>
              ownShares.length === 0 && (
                <EmptyState
                  icon="lock-closed"
                  title="Nothing is shared"
                  message="Your whole journal is private."
                >
                  <Button label="Back to Teams" variant="outline" onPress={navigateBack} />
                </EmptyState>
              )
            }
          </QueryContent>
        }
      />
    </Screen>
  );
}
