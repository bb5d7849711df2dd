import { LEGAL_DOCUMENTS } from '../../components/premium/legalDocuments';
import { AppText, Card, Screen, ScreenScroll } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScreenScroll isTextOnly>
        {sections.map(section => (
          <Card key={section.title}>
            <AppText role="heading" variant="title">
              {section.title}
            </AppText>
            {section.paragraphs.map(paragraph => (
              <AppText key={paragraph} tone="neutral">
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
