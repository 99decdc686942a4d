import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useParts } from '../context/parts';
import { openSocket } from '../services/socket';

/** The open socket, or null. */
export const useSocket = create(() => null);

export const useSocketEvent = (name, handler) => {
  const socket = useSocket();
  const handle = useEffectEvent(handler);

  useEffect(() => {
    const listener = (...payload) => handle(...payload);
    socket?.on(name, listener);
    return () => socket?.off(name, listener);
  }, [socket, name]);
};

/** Keeps the socket open, and refreshes queries marked `live` whenever there may be news. */
export const useLiveConnection = () => {
  const { apiUrl } = useParts();
  const queryClient = useQueryClient();

  useEffect(() => {
    const { socket, close } = openSocket(apiUrl);
    useSocket.setState(socket, true);
    return () => {
      useSocket.setState(null, true);
      close();
    };
  }, [apiUrl]);

  const refresh = () => queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.live });
  useSocketEvent('notification:new', refresh);
  useSocketEvent('connect', refresh);
  useSocketEvent('resync', refresh);
};
