// The screens that nobody needs on the way to reading a document. They are one chunk, since Metro
// loads whatever two chunks share at the start.
export { ApproveScreen } from '@/screens/approve/ApproveScreen';
export { BatchSignScreen } from '@/screens/batch-sign/BatchSignScreen';
export { BulkSendScreen } from '@/screens/bulk-send/BulkSendScreen';
export { ChooseSheetScreen } from '@/screens/bulk-send/ChooseSheetScreen';
export { RowPreviewScreen } from '@/screens/bulk-send/RowPreviewScreen';
export { CredentialScreen } from '@/screens/credential/CredentialScreen';
export { EditorScreen } from '@/screens/editor/EditorScreen';
export { AboutScreen } from '@/screens/help/AboutScreen';
export { HelpScreen } from '@/screens/help/HelpScreen';
export { ApiTokensScreen } from '@/screens/integrations/ApiTokensScreen';
export {
  TeamApiTokensScreen,
  TeamWebhooksScreen,
} from '@/screens/integrations/TeamIntegrationScreens';
export { WebhooksScreen } from '@/screens/integrations/WebhooksScreen';
export { MarksScreen } from '@/screens/marks/MarksScreen';
export { CloseAccountScreen } from '@/screens/profile/CloseAccountScreen';
export { SharedFilesScreen } from '@/screens/shared-files/SharedFilesScreen';
export { SignScreen } from '@/screens/sign/SignScreen';
export { TeamLogScreen } from '@/screens/team/TeamLogScreen';
export { TeamScreen } from '@/screens/team/TeamScreen';
export { TeamsScreen } from '@/screens/team/TeamsScreen';
export { TemplateDocumentScreen } from '@/screens/template/TemplateDocumentScreen';
export { TemplateScreen } from '@/screens/template/TemplateScreen';
export { TemplatesScreen } from '@/screens/templates/TemplatesScreen';
export { UsageScreen } from '@/screens/usage/UsageScreen';
export { EntryPreviewScreen } from '@/screens/use-template/EntryPreviewScreen';
export { UseTemplateScreen } from '@/screens/use-template/UseTemplateScreen';
export { RecordScreen } from '@/screens/verify/RecordScreen';
export { ScanScreen } from '@/screens/verify/ScanScreen';
export { VerifyScreen } from '@/screens/verify/VerifyScreen';
