import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { Root } from "@/Root";

registerRootComponent(() => createElement(Root, { services: {} }));
