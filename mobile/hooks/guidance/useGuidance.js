import { createCourse } from '@curbloop/domain/guidance/course.js';
import { advanceProgress, createProgress } from '@curbloop/domain/guidance/progress.js';
import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useHttpClient } from '../../context/ApiContext.js';

const ROUTE_RETRY_DELAY_MS = 3 * SECOND_MS;

function useCourseQuery({ destination, mode, fix }) {
  const httpClient = useHttpClient();
  // A retry, or a request that waited for the network, starts from the latest fix.
  const requestCourse = useLatestCallback(async () => {
    const route = await httpClient.get('/routes', {
      origin: formatCoordinates(fix),
      destination: formatCoordinates(destination),
      mode,
      headingDegrees: mode === 'drive' ? fix.headingDegrees : null,
    });
    return createCourse({ origin: fix, destination, mode, route });
  });

  return useQuery({
    queryKey: ['course', useId()],
    queryFn: requestCourse,
    enabled: fix !== null,
    // Only leaving the line replaces a route. A reconnect does not.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
    // A driver cannot press Retry.
    retry: true,
    retryDelay: ROUTE_RETRY_DELAY_MS,
  });
}

/** Follows one trip: `destination` and `mode` must not change while the caller is mounted. */
export function useGuidance({ destination, mode, fix }) {
  const [directCourse] = useState(() => createCourse({ destination, mode }));
  const { data, isLoading, failureCount, refetch } = useCourseQuery({ destination, mode, fix });
  const course = data ?? directCourse;
  const [tracked, setTracked] = useState({ course, fix: null, progress: createProgress(course) });

  if (fix && (fix !== tracked.fix || course !== tracked.course)) {
    const isRestart = course !== tracked.course && !tracked.progress.hasArrived;
    const previousProgress = isRestart ? createProgress(course) : tracked.progress;
    setTracked({ course, fix, progress: advanceProgress(previousProgress, fix) });
  }

  const { progress } = tracked;
  const shouldReroute = progress.needsNewRoute && !progress.hasArrived;
  useEffect(() => {
    if (shouldReroute) refetch({ cancelRefetch: false });
  }, [shouldReroute, course, refetch]);

  const isRouteFailing = failureCount > 0;
  return { progress, isRouteFailing, isRouteLoading: isLoading && !isRouteFailing };
}
