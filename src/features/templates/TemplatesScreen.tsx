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
import { isPendingSync, LIMITS, listTemplates, type Template } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { describeLimit, t } from '../../i18n';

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
          title={t('templates:title')}
          subtitle={isEmpty ? undefined : t('templates:readyCount', { count: templates.length })}
          hasBackButton
        />
      }
      footer={
        !isEmpty &&
        !isFull && (
          <Footer>
            <Button
              variant="accent"
              icon={Plus}
              label={t('templates:add')}
              onPress={openNewTemplate}
            />
          </Footer>
        )
      }
    >
      <SyncBanner />
      {isFull && <Banner message={describeLimit('templateCount')} />}
      {isEmpty && (
        <EmptyState
          illustration="message"
          title={t('templates:empty.title')}
          message={t('templates:empty.message')}
          action={{ label: t('templates:add'), onPress: openNewTemplate }}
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
  const purposeLabel = t(`templates:purpose.${template.purpose}`);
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
