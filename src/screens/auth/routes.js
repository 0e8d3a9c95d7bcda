import CreateAgencyScreen from "./CreateAgencyScreen";
import ForgotPasswordScreen from "./ForgotPasswordScreen";
import JoinAgencyScreen from "./JoinAgencyScreen";
import ResetPasswordScreen from "./ResetPasswordScreen";
import SignInScreen from "./SignInScreen";

export default [
  { name: "SignIn", component: SignInScreen },
  { name: "CreateAgency", component: CreateAgencyScreen },
  { name: "JoinAgency", component: JoinAgencyScreen },
  { name: "ForgotPassword", component: ForgotPasswordScreen },
  { name: "ResetPassword", component: ResetPasswordScreen },
];
