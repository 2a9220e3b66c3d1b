import { enConsole } from '../../locales/en/console';
import { jaConsole } from '../../locales/ja/console';
import { i18n } from '../i18n';

i18n.addResourceBundle('en', 'translation', enConsole, true);
i18n.addResourceBundle('ja', 'translation', jaConsole, true);
