import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../../constants/colors';

/** The default icon of a notice, dialog or toast, by tone. */
export const toneIcons: Record<Tone, LucideIcon> = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
  accent: Sparkles,
  neutral: Info,
};
