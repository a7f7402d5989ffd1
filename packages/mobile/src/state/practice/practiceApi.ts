import { deleteDrill, readTrackedDrills, reorderDrills, saveDrill, type TrackedDrill } from '../../db/drills';
import { notebookApi, reading, writing } from '../notebookApi';

export const { useDrillsQuery, useSaveDrillMutation, useReorderDrillsMutation, useDeleteDrillMutation } =
    notebookApi.injectEndpoints({
        endpoints: (build) => ({
            drills: build.query<TrackedDrill[], void>({
                queryFn: reading(readTrackedDrills),
                providesTags: ['Drills', 'Sessions', 'Balls'],
            }),
            saveDrill: build.mutation({ queryFn: writing(saveDrill), invalidatesTags: ['Drills'] }),
            reorderDrills: build.mutation({ queryFn: writing(reorderDrills), invalidatesTags: ['Drills'] }),
            deleteDrill: build.mutation({ queryFn: writing(deleteDrill), invalidatesTags: ['Drills'] }),
        }),
    });
