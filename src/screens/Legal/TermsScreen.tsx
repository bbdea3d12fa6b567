import HeartHandshake from 'lucide-react-native/icons/heart-handshake';

import { LegalDocument } from './components/LegalDocument';

export function TermsScreen() {
  return <LegalDocument name="terms" icon={HeartHandshake} />;
}
