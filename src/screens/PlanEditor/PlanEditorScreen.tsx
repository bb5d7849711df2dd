import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { FreeRunNote } from '../../components/FreeRunNote';
import {
  AppText,
  Button,
  EqualColumns,
  IconButton,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionLabel,
  SplitColumns,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import type { ScreenProps } from '../../navigation/routes';
import { AdvancedFields } from './AdvancedFields';
import { GenerationFields } from './GenerationFields';
import { PlanForecast } from './PlanForecast';
import { PromptFields } from './PromptFields';
import { RequirementFields } from './RequirementFields';
import { SweepFields } from './SweepFields';
import { TargetFields } from './TargetFields';
import { usePlanEditor } from './usePlanEditor';
import { usePlanMenu } from './usePlanMenu';
import { describeInvalidFields } from './describeInvalidFields';

export function PlanEditorScreen({
  navigation,
  route,
}: ScreenProps<'PlanEditor'>) {
  const editor = usePlanEditor(route.params ?? {});
  const isWide = useIsWideLayout();
  const { launchPlan } = useRunLauncher();
  const openPlanMenu = usePlanMenu(editor);
  const invalidFieldsMessage = describeInvalidFields(editor.errors);
  useAnnouncement(invalidFieldsMessage);
  return (
    <Screen
      title={editor.planId ? 'Edit plan' : 'New plan'}
      width="wide"
      onBack={navigation.goBack}
      trailingAction={
        editor.planId && (
          <IconButton
            icon={Ellipsis}
            label="Plan options"
            onPress={openPlanMenu}
          />
        )
      }
      footer={
        <>
          {invalidFieldsMessage ? (
            <AppText variant="footnote" tone="danger" align="center">
              {invalidFieldsMessage}
            </AppText>
          ) : (
            <FreeRunNote />
          )}
          <EqualColumns>
            <Button
              label="Save"
              variant="secondary"
              onPress={() => editor.savePlan(navigation.goBack)}
            />
            <Button
              label="Run"
              icon={Play}
              onPress={() => editor.savePlan(launchPlan)}
            />
          </EqualColumns>
        </>
      }
    >
      <ScreenScroll>
        <SplitColumns
          first={
            <>
              {isWide && <SectionLabel title="Plan" />}
              <PromptFields editor={editor} />
              <TargetFields editor={editor} />
            </>
          }
          second={
            <>
              <GenerationFields editor={editor} />
              <RowGroup>
                <SweepFields editor={editor} />
                <RequirementFields editor={editor} />
                <AdvancedFields editor={editor} />
              </RowGroup>
              <PlanForecast editor={editor} />
            </>
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
