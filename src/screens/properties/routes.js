import MatchesScreen from "./MatchesScreen";
import PropertyDetailScreen from "./PropertyDetailScreen";
import PropertyFormScreen from "./PropertyFormScreen";

export default [
  { name: "PropertyDetail", component: PropertyDetailScreen },
  { name: "PropertyForm", component: PropertyFormScreen },
  { name: "Matches", component: MatchesScreen },
];
