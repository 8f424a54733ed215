export { CertificateScreen } from './certificate-screen';
export { WorksheetScreen } from './worksheet-screen';
