export type HealthParamList = {
  Health: undefined;
};

export const healthRoutes = <></>;
