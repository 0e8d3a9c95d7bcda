import CreateAgencyScreen from "./CreateAgencyScreen";
import JoinAgencyScreen from "./JoinAgencyScreen";
import SignInScreen from "./SignInScreen";

export default [
  { name: "SignIn", component: SignInScreen },
  { name: "CreateAgency", component: CreateAgencyScreen },
  { name: "JoinAgency", component: JoinAgencyScreen },
];
