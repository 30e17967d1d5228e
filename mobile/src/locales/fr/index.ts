import agent from './agent.json';
import auth from './auth.json';
import common from './common.json';
import deliveries from './deliveries.json';
import help from './help.json';
import home from './home.json';
import legal from './legal.json';
import map from './map.json';
import notifications from './notifications.json';
import orderImport from './orderImport.json';
import profile from './profile.json';
import rewards from './rewards.json';
import routes from './routes.json';
import shell from './shell.json';
import store from './store.json';
import wallet from './wallet.json';

export const fr = {
  agent,
  auth,
  common,
  deliveries,
  help,
  home,
  legal,
  map,
  notifications,
  orderImport,
  profile,
  rewards,
  routes,
  shell,
  store,
  wallet,
};
