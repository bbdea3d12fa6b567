import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { LegalDocument } from './components/LegalDocument';

export function PrivacyScreen() {
  return <LegalDocument name="privacy" icon={ShieldCheck} />;
}
