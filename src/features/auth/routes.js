export const routes = [
  { name: 'Welcome', getComponent: () => require('./screens/WelcomeScreen').WelcomeScreen },
  { name: 'SignUp', getComponent: () => require('./screens/SignUpScreen').SignUpScreen },
  { name: 'SignIn', getComponent: () => require('./screens/SignInScreen').SignInScreen },
  {
    name: 'RequestCode',
    getComponent: () => require('./screens/RequestCodeScreen').RequestCodeScreen,
  },
  { name: 'EnterCode', getComponent: () => require('./screens/EnterCodeScreen').EnterCodeScreen },
];
