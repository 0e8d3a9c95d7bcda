import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";

import App from "../../src/App";
import { createPreviewControls } from "./createPreviewControls";
import { createPreviewServices } from "./createPreviewServices";
import PhoneFrame from "./PhoneFrame";

const MAX_PHONE_WIDTH = 700;

function createPreviewApp() {
  // The e2e helpers reuse one build with many fake APIs, so they pass the address in the URL.
  const apiUrl =
    new URLSearchParams(window.location.search).get("api") ?? process.env.EXPO_PUBLIC_API_URL;
  const services = createPreviewServices(apiUrl);
  const navigationRef = createNavigationContainerRef();
  window.preview = createPreviewControls({ services, navigationRef });

  return function PreviewApp() {
    return <App services={services} navigationRef={navigationRef} />;
  };
}

// A desktop window loads this page again in a phone-sized frame, beside the fault switch.
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : createPreviewApp());
