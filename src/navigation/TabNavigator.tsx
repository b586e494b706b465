export { FleetScreen as TabNavigator } from '../screens/fleet/FleetScreen';
