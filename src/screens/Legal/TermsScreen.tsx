import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';

import { LegalDocument } from './components/LegalDocument';

export function TermsScreen(): ReactNode {
  return <LegalDocument name="terms" icon={HeartHandshake} />;
}
