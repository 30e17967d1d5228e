export type LandTone = 'forest' | 'meadow' | 'field' | 'suburb' | 'city';

export type MapColors = {
  land: Record<LandTone, string>;
  border: string;
  label: string;
  line: string;
  dashedLine: string;
  positionHalo: string;
  approximateArea: string;
  bubble: string;
};

export const lightMapColors: MapColors = {
  land: {
    forest: '#E4EFE1',
    meadow: '#E9F1E5',
    field: '#EEF3EA',
    suburb: '#ECF0F5',
    city: '#E1E8F2',
  },
  border: '#FFFFFF',
  label: '#56647A',
  line: '#006DE2',
  dashedLine: '#64748B',
  positionHalo: 'rgba(0, 109, 226, 0.18)',
  approximateArea: 'rgba(10, 120, 84, 0.16)',
  bubble: '#FFFFFF',
};

export const darkMapColors: MapColors = {
  land: {
    forest: '#18211B',
    meadow: '#1B231D',
    field: '#1D2320',
    suburb: '#1E2228',
    city: '#222936',
  },
  border: '#343A42',
  label: '#A8B0BC',
  line: '#2B8CFF',
  dashedLine: '#8596AE',
  positionHalo: 'rgba(43, 140, 255, 0.22)',
  approximateArea: 'rgba(94, 224, 174, 0.16)',
  bubble: '#3A3D44',
};

export const MARKER_SHADOW = '0 1px 4px rgba(15, 23, 42, 0.28)';
