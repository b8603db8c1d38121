import { createMMKV } from 'react-native-mmkv';

/** Some permissions read the same whether they were refused or never asked for. */
export const askedBefore = createMMKV({ id: 'permissions' });
