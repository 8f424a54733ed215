export { CertificateScreen } from './certificate-screen';
export { paperLabel } from './paper-label';
export { PrintPaperScreen } from './print-paper-screen';
export { SyllabusChoices } from './syllabus-choices';
export { WorksheetScreen } from './worksheet-screen';
