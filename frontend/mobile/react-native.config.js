const notOn = platform => ({ platforms: { [platform]: null } });

module.exports = {
  dependencies: {
    // Its Android half is a leftover stub that does not compile.
    'react-native-watch-connectivity': notOn('android'),
    // Their iOS halves are stubs that their JavaScript never calls.
    '@logicwind/react-native-fold-detection': notOn('ios'),
    'react-native-saf-x': notOn('ios'),
  },
};
