import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles';
import { IconAction, Screen } from '../common';
import { DisclaimerCard } from './DisclaimerCard';
import { ResumeBar } from './ResumeBar';

interface TabScreenProps {
    title: string;
    actions?: ReactNode;
    children: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
    return (
        <Screen
            title={title}
            actions={
                <>
                    {actions}
                    <IconAction icon="cog-outline" label="Settings" ink="onNavy" onPress={() => router.navigate('/settings')} />
                </>
            }
        >
            <DisclaimerCard />
            <View style={layout.fill}>{children}</View>
            <ResumeBar />
        </Screen>
    );
}
