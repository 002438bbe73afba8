import Constants from 'expo-constants';
import {router} from 'expo-router';
import type {ComponentProps, ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {DisclaimerCard} from '@/features/profile/DisclaimerCard';

const CREDITS: ComponentProps<typeof ListRow>[] = [
  {
    icon: 'book',
    title: 'World English Bible',
    subtitle: 'The scripture text. Public domain; the name is a trademark of eBible.org.',
  },
  {
    icon: 'library',
    title: 'Nave’s Topical Bible',
    subtitle: 'Topics for suggested verses, by Orville J. Nave. Public domain.',
  },
  {
    icon: 'git-network',
    title: 'WordNet 3.0',
    subtitle: 'Related words. © 2006 Princeton University, used under the WordNet license.',
  },
  {
    icon: 'mic',
    title: 'PocketSphinx',
    subtitle:
      'Speech recognition and word frequencies, from Carnegie Mellon University and Alpha Cephei. BSD license.',
  },
  {
    icon: 'text',
    title: 'Inter and Lora',
    subtitle: 'Typefaces by Rasmus Andersson and Cyreal. SIL Open Font License.',
  },
  {icon: 'shapes', title: 'Ionicons', subtitle: 'Icons by Ionic. MIT license.'},
  {
    icon: 'code-slash',
    title: 'Open-source software',
    subtitle: 'React Native, Expo, SQLite, the Firebase SDK and many smaller libraries.',
  },
];

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="information-circle"
        overline={version && `Version ${version}`}
        title="About Hitherto"
      />
      <ScreenScrollView>
        <Card isFeatured>
          <AppText variant="quotation">“Hitherto hath the LORD helped us.”</AppText>
          <AppText variant="captionStrong" color="textTertiary">
            1 Samuel 7:12, King James Version
          </AppText>
          <AppText color="textSecondary">
            Samuel set up a stone so that Israel would remember. Hitherto is a place to keep what
            you receive, pray it through and look back.
          </AppText>
        </Card>
        <DisclaimerCard />
        <ListGroup title="With thanks to">
          {CREDITS.map((credit) => (
            <ListRow key={credit.title} {...credit} />
          ))}
          <ListRow
            icon="ribbon"
            title="License notices"
            onPress={() => router.navigate('/licenses')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
