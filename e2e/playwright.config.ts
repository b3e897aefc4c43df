import {createConfig} from './support/createConfig';

export default createConfig({hasDemoData: false, testIgnore: 'screenshots/**'});
