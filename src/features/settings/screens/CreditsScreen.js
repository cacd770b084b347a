import Constants from 'expo-constants';
import Apple from 'lucide-react-native/icons/apple';
import Barcode from 'lucide-react-native/icons/barcode';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Type from 'lucide-react-native/icons/type';
import { DetailHeader, Screen, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { TopicList } from '../components/TopicList';

const TOPICS = [
  {
    icon: Apple,
    color: colors.red,
    title: 'Generic foods',
    text: 'USDA National Nutrient Database for Standard Reference, Release 28. Public domain.',
  },
  {
    icon: Barcode,
    color: colors.amber,
    title: 'Packaged foods',
    text: 'Open Food Facts contributors, under the Open Database License 1.0.',
  },
  {
    icon: ScanEye,
    color: colors.green,
    title: 'Pose model',
    text: "BlazePose from Google's MediaPipe, under the Apache License 2.0.",
  },
  {
    icon: Type,
    color: colors.blue,
    title: 'Type and pictures',
    text: 'Inter and JetBrains Mono under the SIL Open Font License, Lucide icons under the ISC License, and the muscle map of react-native-body-highlighter under the MIT License.',
  },
];

export function CreditsScreen() {
  return (
    <Screen header={<DetailHeader title="Credits" />}>
      <TopicList topics={TOPICS} />
      <Text variant="metric" align="center">
        Tercet {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
