import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Footnote } from '@/components/ui/Footnote';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { AppIcon } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import type { StackScreenProps } from '@/routes';

import { type Topic, TopicList } from './TopicList';
import { version } from '../../../package.json';

const TOPICS: Topic[] = [
  {
    icon: 'analytics-outline',
    title: 'The values are estimates',
    text: 'The scale measures weight and impedance. With the Standard and Athlete formulas, body fat, muscle and the rest follow your weight, height, age and sex far more than your impedance. The Research formula (Jebb and others, 2000) relies on it more.',
  },
  {
    icon: 'medkit-outline',
    title: 'Not a medical device',
    text: 'Barefoot doesn’t diagnose or treat anything. Talk to a doctor before you act on its numbers.',
  },
];

const CREDITS = [
  {
    title: 'etekcity_esf551_ble',
    subtitle: 'Scale protocol and formulas · MIT licence',
    url: 'https://github.com/ronnnnnnnnnnnnn/etekcity_esf551_ble',
  },
  {
    title: 'CDC growth charts',
    subtitle: 'Children’s BMI for age · Public domain',
    url: 'https://www.cdc.gov/growthcharts/',
  },
  {
    title: 'CDC NHANES survey',
    subtitle: 'DXA body scans · Public domain',
    url: 'https://www.cdc.gov/nchs/nhanes/',
  },
  {
    title: 'Funnel Display, Onest, Rajdhani',
    subtitle: 'Typefaces · SIL Open Font Licence',
    url: 'https://fonts.google.com',
  },
  { title: 'Ionicons', subtitle: 'Icons · MIT licence', url: 'https://ionic.io/ionicons' },
  {
    title: 'Expo and React Native',
    subtitle: 'App framework · MIT licence',
    url: 'https://expo.dev',
  },
];

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const openUrl = useAction(usePlatform().systemActions.openUrl, 'Couldn’t open the link.').run;
  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <Column align="center" style={styles.brand}>
        <AppIcon size={68} />
        <Text variant="screenTitle" style={styles.name}>
          Barefoot
        </Text>
        <Text variant="callout" color="foregroundSecondary" selectable>
          Version {version}
        </Text>
      </Column>
      <TopicList topics={TOPICS} isLeading />
      <SectionHeader title="Credits" />
      <ListCard>
        {CREDITS.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            {...credit}
            role="link"
            trailing={<Icon name="open-outline" color="foregroundTertiary" size={18} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
      <Footnote>
        Barefoot is an independent app for the ESF-551 scale. It is not affiliated with or endorsed
        by Etekcity or the CDC.
      </Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 4, paddingBottom: 8 },
  name: { marginTop: 10 },
});
