import {
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionLabel,
  SplitColumns,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import {
  CONCLUSION_SECTION,
  FIGURES_SECTION,
  LIMITS_SECTION,
  PROCEDURE_SECTION,
  type MethodologySection,
} from './methodologySections';

interface Props {
  section: MethodologySection;
}

function DefinitionList({ section }: Props) {
  return (
    <>
      <SectionLabel title={section.title} />
      <RowGroup>
        {section.entries.map(({ term, definition }) => (
          <ListRow key={term} title={term} subtitle={definition} />
        ))}
      </RowGroup>
    </>
  );
}

export function MethodologyScreen({ navigation }: ScreenProps<'Methodology'>) {
  return (
    <Screen title="How we measure" width="wide" onBack={navigation.goBack}>
      <ScreenScroll isTextOnly>
        <SplitColumns
          first={<DefinitionList section={FIGURES_SECTION} />}
          second={
            <>
              <DefinitionList section={PROCEDURE_SECTION} />
              <DefinitionList section={CONCLUSION_SECTION} />
              <DefinitionList section={LIMITS_SECTION} />
            </>
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
