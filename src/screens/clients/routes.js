import ClientDetailScreen from "./ClientDetailScreen";
import ClientFormScreen from "./ClientFormScreen";
import InterestFormScreen from "./InterestFormScreen";

export default [
  { name: "ClientDetail", component: ClientDetailScreen },
  { name: "ClientForm", component: ClientFormScreen },
  { name: "InterestForm", component: InterestFormScreen },
];
