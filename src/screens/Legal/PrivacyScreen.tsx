import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { LegalDocument } from './components/LegalDocument';

export function PrivacyScreen(): ReactNode {
  return <LegalDocument name="privacy" icon={ShieldCheck} />;
}
