import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import {
  Banner,
  Button,
  EmptyState,
  Footer,
  Header,
  Panel,
  PendingSyncBadge,
  Screen,
  SyncBanner,
  Text,
} from '../../components';
import {
  formatCount,
  isPendingSync,
  LIMIT_TEXTS,
  LIMITS,
  listTemplates,
  type Template,
} from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { TEMPLATE_PURPOSE_LABELS } from './templatePurposeLabels';

function openNewTemplate() {
  router.push('/template');
}

export function TemplatesScreen() {
  const templates = useLibraryQuery(listTemplates);
  const isEmpty = templates.length === 0;
  const isFull = templates.length >= LIMITS.templateCount;
  return (
    <Screen
      header={
        <Header
          title="Templates"
          subtitle={
            isEmpty ? undefined : `${formatCount(templates.length, 'message')} ready for WhatsApp`
          }
          hasBackButton
        />
      }
      footer={
        !isEmpty &&
        !isFull && (
          <Footer>
            <Button variant="accent" icon={Plus} label="Add template" onPress={openNewTemplate} />
          </Footer>
        )
      }
    >
      <SyncBanner />
      {isFull && <Banner message={LIMIT_TEXTS.templateCount} />}
      {isEmpty && (
        <EmptyState
          illustration="message"
          title="No templates yet"
          message="Write a message once, and Baithak fills in each student’s name, seat and due."
          action={{ label: 'Add template', onPress: openNewTemplate }}
        />
      )}
      {templates.map((template) => (
        <TemplatePanel key={template.id} template={template} />
      ))}
    </Screen>
  );
}

function TemplatePanel({ template }: { template: Template }) {
  // The capture group keeps each placeholder, at an odd index.
  const bodyParts = template.body.split(/(\{[^{}\n]*\})/);
  const purposeLabel = TEMPLATE_PURPOSE_LABELS[template.purpose];
  return (
    <Panel
      label={template.title}
      trailing={template.title.startsWith(purposeLabel) ? undefined : purposeLabel}
      onPress={() => router.push(`/template?templateId=${template.id}`)}
    >
      <Text numberOfLines={4}>
        {bodyParts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="bodyStrong">
              {part}
            </Text>
          ),
        )}
      </Text>
      {isPendingSync(template) && <PendingSyncBadge />}
    </Panel>
  );
}
