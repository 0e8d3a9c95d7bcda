import NewsScreen from "./NewsScreen";

export default [{ name: "News", component: NewsScreen }];
