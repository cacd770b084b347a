export const routes = [
  {
    name: 'Assessments',
    getComponent: () => require('./screens/AssessmentsScreen').AssessmentsScreen,
  },
  {
    name: 'Questionnaire',
    getComponent: () => require('./screens/QuestionnaireScreen').QuestionnaireScreen,
  },
  {
    name: 'AssessmentResult',
    getComponent: () => require('./screens/AssessmentResultScreen').AssessmentResultScreen,
  },
];
