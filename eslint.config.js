const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PHONE_ONLY_LIBRARIES = [
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-maps',
  'react-native-modal-datetime-picker',
  'react-native-view-shot',
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'server/',
      'mobile/src/services/generated/',
      'test-results/',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': ['error', { 'newlines-between': 'always', alphabetize: { order: 'asc' } }],
      // TypeScript checks these itself, without parsing every dependency again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...PHONE_ONLY_LIBRARIES.map((name) => ({
              name,
              message: 'Phone-only libraries are imported in adapters/ and reached by useDevice().',
            })),
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'mobile/ must not import from dev/.' }],
        },
      ],
    },
  },
]);
