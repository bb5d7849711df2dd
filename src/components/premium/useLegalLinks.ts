import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { AppNavigation } from '../../navigation/routes';
import { useDialogs } from '../dialogs';
import { LEGAL_DOCUMENTS, type LegalDocumentId } from './legalDocuments';

export function useLegalLinks() {
  const navigation = useNavigation<AppNavigation>();
  const dialogs = useDialogs();

  function openLegalDocument(documentId: LegalDocumentId) {
    const { url } = LEGAL_DOCUMENTS[documentId];
    if (url === null) {
      navigation.navigate('Legal', { documentId });
    } else {
      dialogs.runAction("Couldn't open the page", () => Linking.openURL(url));
    }
  }

  return { openLegalDocument };
}
