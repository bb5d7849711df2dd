import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import { LEGAL_DOCUMENTS } from '../../components/premium/legalDocuments';
import { useLegalLinks } from '../../components/premium/useLegalLinks';
import {
  Card,
  DetailRow,
  IconTile,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import type { AppNavigation } from '../../navigation/routes';

export function AboutSection() {
  const navigation = useNavigation<AppNavigation>();
  const { openLegalDocument } = useLegalLinks();
  const { appInfo } = useServices();
  const device = useAppState('device', state => state.device);
  const engineVersion = useAppState(
    'device',
    state => state.engineInfo.version,
  );

  const links = [
    {
      title: 'How we measure',
      icon: Ruler,
      onPress: () => navigation.navigate('Methodology'),
    },
    {
      title: 'Open-source licenses',
      icon: Scale,
      onPress: () => navigation.navigate('Licenses'),
    },
    {
      title: LEGAL_DOCUMENTS.terms.title,
      icon: FileText,
      onPress: () => openLegalDocument('terms'),
    },
    {
      title: LEGAL_DOCUMENTS.privacy.title,
      icon: Shield,
      onPress: () => openLegalDocument('privacy'),
    },
  ];
  const versions = [
    {
      label: 'Inferometer',
      value: `${appInfo.version} (${appInfo.buildNumber})`,
    },
    { label: 'Engine', value: engineVersion },
    { label: 'System', value: `${device.osName} ${device.osVersion}` },
  ];

  return (
    <>
      <SectionLabel title="About" />
      <RowGroup>
        {links.map(({ icon, ...link }) => (
          <ListRow
            key={link.title}
            {...link}
            leading={<IconTile icon={icon} />}
            hasChevron
          />
        ))}
      </RowGroup>
      <Card>
        {versions.map(version => (
          <DetailRow key={version.label} {...version} />
        ))}
      </Card>
    </>
  );
}
