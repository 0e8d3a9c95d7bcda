export { PASSWORD, createAgency, createEmail } from "./createAgency";
export { fillForm, press, typeInto, waitForNoText, waitForText } from "./interactions";
export { seedClient, seedProperty } from "./records";
export { renderApp } from "./renderApp";
export { openNewPropertyForm, openProperty, saveNewProperty } from "./properties";
export { openSetting } from "./settings";
export { dumpStorage, seedPartner, seedPartnerRequest } from "./sharing";
