const UNCOMPILED = [
    '.*react-native.*',
    '.*expo.*',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    '@reduxjs',
    'react-redux',
    'immer',
    'kysely',
    'd3-.*',
    'internmap',
];

function project(name, platform, settings) {
    const babel = {
        configFile: require.resolve('@downlane/mobile/babel.config'),
        caller: { name: 'metro', bundler: 'metro', platform },
    };
    return {
        displayName: name,
        transform: { '\\.m?[jt]sx?$': ['babel-jest', babel] },
        transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`, '/babel-preset'],
        ...settings,
    };
}

module.exports = {
    // With an empty cache, the first screen test compiles the whole app.
    testTimeout: 300_000,
    projects: [
        project('rules', 'ios', { testMatch: ['<rootDir>/packages/**/__tests__/*.test.ts'] }),
        ...['ios', 'android'].map((platform) =>
            project(platform, platform, {
                preset: `jest-expo/${platform}`,
                testMatch: ['<rootDir>/test/screens/*.test.tsx'],
                setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
            })
        ),
    ],
};
